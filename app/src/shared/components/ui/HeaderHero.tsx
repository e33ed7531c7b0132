import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact, useLayout } from '@/shared/design/layout';
import { usePalette } from '@/shared/design/theme';
import { HouseIllustration } from './Brand';
import { Gradient } from './Gradient';
import { useContentWidthClass } from './HeaderBar';

const OVERLAP_HEIGHT = 44;

export interface HeaderHeroProps {
  /** Continues the header below its bar, and scrolls with the content. */
  hero?: ReactNode;
  /** The first card overlaps the header. */
  hasOverlap?: boolean;
  hasIllustration?: boolean;
  isWide?: boolean;
}

export function HeaderHero({
  hero,
  hasOverlap,
  hasIllustration,
  isWide,
}: HeaderHeroProps): ReactNode {
  const palette = usePalette();
  const { isDesktop } = useLayout();
  const widthClass = useContentWidthClass(isWide);
  const isCompact = useIsCompact();

  if (isDesktop) return hero && <View className={clsx('gap-3 pb-3', widthClass)}>{hero}</View>;
  if (!hero && !hasOverlap) return <View className="h-3" />;

  const isIllustrated = hasIllustration && !isCompact;
  return (
    <View
      className="overflow-hidden rounded-b-header bg-headerMiddle"
      style={
        hasOverlap
          ? { paddingBottom: OVERLAP_HEIGHT, marginBottom: -OVERLAP_HEIGHT }
          : { marginBottom: 12 }
      }
    >
      <Gradient from="headerStart" to="headerMiddle" />
      {/* Starts transparent, so the hero joins the fixed bar without a seam. */}
      <LinearGradient
        colors={[`${palette.headerEnd}00`, `${palette.headerEnd}${hero ? 'A6' : '4D'}`]}
        style={StyleSheet.absoluteFill}
      />
      {Boolean(hero) && (
        <View className={clsx('gap-2.5 pb-4', widthClass, isIllustrated && 'min-h-[144px]')}>
          {isIllustrated && (
            <View className="absolute -bottom-9 right-0">
              <HouseIllustration />
            </View>
          )}
          <View className={clsx('gap-2.5', isIllustrated && 'pr-24')}>{hero}</View>
        </View>
      )}
    </View>
  );
}
