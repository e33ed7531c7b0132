import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/shared/design/layout';
import type { PressHandler } from '@/shared/hooks/useAsyncPress';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useClockStore } from '@/store/clockStore';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface HeaderBarProps {
  title?: string;
  /** Replaces the title of a root screen. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** A tab or first screen: it has a large title and no back button. */
  isRoot?: boolean;
  /** Replaces the back button with a close button. */
  onClose?: PressHandler;
  /** Lets the content use the full width of a desktop window. */
  isWide?: boolean;
}

export function useContentWidthClass(isWide?: boolean): string {
  const { isDesktop } = useLayout();
  if (!isDesktop) return 'w-full max-w-[640px] self-center px-4';
  return isWide ? 'w-full px-6' : 'w-full max-w-[780px] px-6';
}

export function HeaderButton(props: {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}): ReactNode {
  return <IconButton {...props} color="onHeader" className="bg-headerControl" />;
}

interface HeaderPillProps extends TouchableProps {
  icon?: IconName;
  /** Precedes `label`, and is truncated so that `label` stays whole. */
  prefix?: string;
  label: string;
  trailingIcon?: IconName;
}

export function HeaderPill({
  icon,
  prefix,
  label,
  trailingIcon,
  ...props
}: HeaderPillProps): ReactNode {
  const textProps = {
    variant: 'bodyStrong',
    color: 'onHeader',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.4,
  } as const;
  return (
    <Touchable
      {...props}
      className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-headerOutline bg-headerControl px-3.5"
    >
      {icon && <Icon name={icon} size={17} color="onHeader" />}
      <View className="shrink flex-row">
        {prefix && <Text {...textProps}>{prefix}</Text>}
        <View>
          <Text {...textProps}>{label}</Text>
        </View>
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="onHeader" />}
    </Touchable>
  );
}

function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }): ReactNode {
  const t = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const serverOffsetMs = useClockStore((state) => state.serverOffsetMs);
  if (useIsOnline()) return null;
  const time =
    dataUpdatedAt && formatDayAndTime(new Date(dataUpdatedAt + serverOffsetMs).toISOString());
  return (
    <View role="status" className="flex-row items-center gap-2 rounded-field bg-scrim px-3 py-2">
      <Icon name="cloud-offline" size={16} color="white" />
      <Text variant="smallStrong" color="white">
        {time ? t('common.offlineSince', { time }) : t('common.offline')}
      </Text>
    </View>
  );
}

function BackButton(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return <HeaderButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}

export function HeaderBar({
  title,
  headerLeft,
  headerRight,
  isRoot,
  onClose,
  isWide,
  hasHero,
  dataUpdatedAt,
}: HeaderBarProps & { hasHero?: boolean; dataUpdatedAt?: number }): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const { isDesktop, isDetailPane } = useLayout();
  const widthClass = useContentWidthClass(isWide);
  const hasCenteredTitle = !isRoot && !isDesktop;
  const backButton = onClose ? (
    <HeaderButton icon="close" label={t('common.close')} onPress={onClose} />
  ) : (
    <BackButton />
  );

  return (
    <View
      className={clsx(
        'overflow-hidden pb-3',
        !isDesktop && 'bg-headerMiddle',
        !hasHero && 'rounded-b-header',
      )}
      style={{ paddingTop: insets.top + (isDesktop ? 20 : 12) }}
    >
      {!isDesktop && <Gradient from="headerStart" to={hasHero ? 'headerMiddle' : 'headerEnd'} />}
      <View className={clsx('gap-2', widthClass)}>
        <View className="min-h-11 flex-row items-center justify-between gap-2">
          {!isRoot && !isDetailPane && backButton}
          {headerLeft ?? (
            <View
              className={clsx(
                'shrink',
                hasCenteredTitle && title
                  ? 'rounded-card border border-headerOutline bg-headerControl px-4 py-2'
                  : 'grow pl-1',
              )}
            >
              {title && (
                <Text
                  role="heading"
                  variant={hasCenteredTitle ? 'bodyStrong' : 'title'}
                  color="onHeader"
                  maxFontSizeMultiplier={1.4}
                  className={clsx(hasCenteredTitle && 'text-center')}
                >
                  {title}
                </Text>
              )}
            </View>
          )}
          <View className="min-w-11 flex-row items-center justify-end gap-2">{headerRight}</View>
        </View>
        {!isDetailPane && <OfflineBanner dataUpdatedAt={dataUpdatedAt} />}
      </View>
    </View>
  );
}
