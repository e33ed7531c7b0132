import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@podyezd/domain';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';
import {
  Avatar,
  Button,
  ButtonRow,
  Callout,
  Card,
  CardList,
  ItemRow,
} from '@/shared/components/ui';
import { useStartSignIn, useVerifySignIn } from '@/shared/hooks/useAccount';
import { useToday } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { synchronizeClock } from '@/store/clockStore';
import { DEMO_ACCOUNTS, SAMPLE_SUPPLIER_PAYLOAD } from '../demoValues';

function fetchOutbox(): Promise<{ to: string; text: string }[]> {
  return fetchJson('/dev/outbox.json');
}

function DemoAccounts(): ReactNode {
  const sendCode = useStartSignIn();
  const verifyCode = useVerifySignIn();
  const latestMessage = useQuery({
    queryKey: ['demoOutbox'],
    queryFn: fetchOutbox,
    refetchInterval: 2 * SECOND_MS,
  }).data?.[0];

  async function signIn(contact: string): Promise<void> {
    await sendCode(contact);
    const message = (await fetchOutbox()).find(
      ({ to, text }) => to === contact && /^\d{6}/.test(text),
    );
    await verifyCode(contact, message?.text.slice(0, SIGN_IN_CODE_LENGTH) ?? '');
  }

  return (
    <CardList title="Demo accounts">
      {Object.values(DEMO_ACCOUNTS).map(({ contact, name }) => (
        <ItemRow
          key={contact}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={contact}
          onPress={() => signIn(contact)}
        />
      ))}
      {latestMessage && (
        <Callout
          tone="info"
          icon="mail"
          title={`Outbox: ${latestMessage.to}`}
          message={latestMessage.text}
        />
      )}
    </CardList>
  );
}

async function advanceClock(day: number): Promise<void> {
  const { now } = await sendRequest<{ now: string }>('POST', '/dev/clock', { day });
  synchronizeClock(now);
}

function DemoClock(): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <Card title={`Demo clock: ${formatDate(today)}`}>
      <ButtonRow>
        {[5, 20].map((day) => (
          <Button
            key={day}
            variant="secondary"
            label={`To the next ${day}th`}
            onPress={() => advanceClock(day)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

function DemoSupplierCode(): ReactNode {
  const { data } = useQuery({
    queryKey: ['demoSupplierCode'],
    queryFn: () => fetchJson<{ imageUrl: string }>('/dev/supplier-qr.json'),
  });
  return (
    <Card title="Sample supplier QR">
      {data && (
        <Image
          accessibilityLabel="Sample supplier QR code"
          source={{ uri: data.imageUrl }}
          className="h-48 w-48 self-center"
        />
      )}
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Copy its text"
        onPress={() => setStringAsync(SAMPLE_SUPPLIER_PAYLOAD)}
      />
    </Card>
  );
}

export function DemoPanel(): ReactNode {
  return (
    <>
      <DemoAccounts />
      <DemoClock />
      <DemoSupplierCode />
    </>
  );
}
