import {
  getPaymentLimits,
  isWithinLimits,
  KOPECKS_PER_ROUBLE,
  MONEY_DECIMALS,
  type PaymentInput,
} from '@podyezd/domain';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useAppNavigation } from '@/navigation/routes';
import {
  Button,
  Callout,
  Caption,
  Card,
  ChipGroup,
  Divider,
  FactRow,
  ItemRow,
  Screen,
  Text,
} from '@/shared/components/ui';
import { usePalette } from '@/shared/design/theme';
import { moneyTextSchema, toMoneyInputText } from '@/shared/forms/fieldSchemas';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useOwnPaymentAttempts, useStartPaymentAttempt } from '@/shared/hooks/usePaymentAttempt';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';

interface AmountScreenProps {
  target: string;
  targetInput: Omit<PaymentInput, 'amount' | 'idempotencyKey'>;
  payeeName: string;
  subtitle: string;
  /** Null for a supplier code without a sum. */
  outstanding: number | null;
  /** The part of `outstanding` that is debt and penalties. */
  arrears?: number;
}

const ROUNDING_STEP = 1000 * KOPECKS_PER_ROUBLE;

function AmountPresets({
  outstanding,
  arrears,
  amount,
  onSelect,
}: {
  outstanding: number;
  arrears: number;
  amount: number | null;
  onSelect(amount: number): void;
}): ReactNode {
  const t = useTranslation();
  const { formatMoney } = useFormatters();
  const roundedUp = (Math.floor(outstanding / ROUNDING_STEP) + 1) * ROUNDING_STEP;
  const presets = [...new Set([outstanding, arrears, roundedUp])].filter((preset) =>
    isWithinLimits(preset, getPaymentLimits(outstanding)),
  );
  const labels = { [arrears]: t('payment.arrears'), [outstanding]: t('payment.wholeBill') };
  return (
    <ChipGroup
      label={t('payment.presets')}
      options={presets}
      value={amount}
      getLabel={(preset) => labels[preset] ?? formatMoney(preset)}
      onChange={onSelect}
    />
  );
}

function RemainderCard({
  outstanding,
  amount,
}: {
  outstanding: number;
  amount: number;
}): ReactNode {
  const t = useTranslation();
  const { formatMoney } = useFormatters();
  const remainder = outstanding - amount;
  return (
    <Card>
      <FactRow label={t('payment.outstanding')} value={formatMoney(outstanding)} />
      <FactRow label={t('payment.thisPayment')} value={formatMoney(-amount)} />
      <Divider />
      <FactRow
        label={t(remainder < 0 ? 'payment.advance' : 'payment.remainder')}
        color={remainder > 0 ? 'warning' : 'success'}
        value={formatMoney(Math.abs(remainder))}
      />
    </Card>
  );
}

function AmountForm({
  target,
  targetInput,
  payeeName,
  subtitle,
  outstanding,
  arrears = 0,
}: AmountScreenProps): ReactNode {
  const t = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();
  const startAttempt = useStartPaymentAttempt();
  const [amountText, setAmountText] = useState(
    outstanding ? toMoneyInputText(outstanding, language) : '',
  );

  const limits = getPaymentLimits(outstanding);
  const parsed = moneyTextSchema.safeParse(amountText);
  const amount = parsed.success && isWithinLimits(parsed.data, limits) ? parsed.data : null;
  const isInvalid = amountText !== '' && amount === null;
  const limitsText = t('payment.limits', {
    min: formatMoney(limits.min),
    max: formatMoney(limits.max),
  });

  const footer = (
    <>
      {!isOnline && <Callout tone="warning" icon="cloud-offline" message={t('payment.offline')} />}
      <Button
        size="large"
        icon="lock-closed"
        isDisabled={!isOnline || amount === null}
        label={amount ? t('payment.payAmount', { amount: formatMoney(amount) }) : t('payment.pay')}
        onPress={() => amount && startAttempt(target, { ...targetInput, amount })}
      />
    </>
  );
  return (
    <Screen title={t('payment.title')} footer={footer}>
      <Card>
        <ItemRow
          appearance={{ icon: 'business', tone: 'green' }}
          title={payeeName}
          subtitle={subtitle}
        />
      </Card>
      <Card>
        <Text variant="smallStrong" color="textSecondary" className="text-center">
          {t('common.amount')}
        </Text>
        <TextInput
          aria-label={t('common.amount')}
          value={amountText}
          onChangeText={setAmountText}
          inputMode="decimal"
          selectTextOnFocus
          placeholder="0"
          placeholderTextColor={palette.textMuted}
          maxFontSizeMultiplier={1.1}
          className={clsx(
            'mx-4 border-b-2 pb-2 text-center font-bold text-sum text-textPrimary web:outline-none',
            isInvalid ? 'border-danger' : 'border-link',
          )}
        />
        <Caption
          role={isInvalid ? 'alert' : undefined}
          color={isInvalid ? 'danger' : 'textMuted'}
          className="text-center"
        >
          {isInvalid && !parsed.success
            ? t('validation.decimals', { limit: MONEY_DECIMALS })
            : limitsText}
        </Caption>
        {outstanding !== null && (
          <AmountPresets
            outstanding={outstanding}
            arrears={arrears}
            amount={amount}
            onSelect={(preset) => setAmountText(toMoneyInputText(preset, language))}
          />
        )}
      </Card>
      {outstanding !== null && amount !== null && (
        <RemainderCard outstanding={outstanding} amount={amount} />
      )}
      <Card>
        <ItemRow
          appearance={{ icon: 'card', tone: 'blue' }}
          title={t('payment.bankCard')}
          subtitle={t('payment.cardNextStep')}
        />
        <Callout tone="success" icon="shield-checkmark" message={t('payment.cardSafety')} />
      </Card>
    </Screen>
  );
}

/** Continues to the progress screen as soon as the target has an attempt, new or unfinished. */
export function AmountScreen(props: AmountScreenProps): ReactNode {
  const { target } = props;
  const navigation = useAppNavigation();
  const hasAttempt = useOwnPaymentAttempts().some((attempt) => attempt.target === target);
  useEffect(() => {
    if (hasAttempt) navigation.replace('PaymentProgress', { target });
  }, [hasAttempt, navigation, target]);
  // The key resets the typed amount when someone else's payment changes what is owed.
  return <AmountForm key={props.outstanding} {...props} />;
}
