import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldError, Icon, Touchable, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Stop } from '@/domain/types';
import { useServices } from '@/hooks/useServices';
import { radii, sizes, spacing } from '@/theme';

import { SkipDialog } from './SkipDialog';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.brandTint }]}
    >
      <Icon name={icon} color="brandForeground" />
      <AppText variant="captionStrong" color="brandForeground" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface PointActionsProps {
  stop: Stop;
}

export function PointActions({ stop }: PointActionsProps): ReactElement {
  const { t } = useI18n();
  const { externalApps } = useServices();
  const [isSkipDialogOpen, setIsSkipDialogOpen] = useState(false);
  const { address, contactPhone } = stop.origin;
  const call = useMutation({ mutationFn: (phone: string) => externalApps.callPhoneNumber(phone) });
  const directions = useMutation({
    mutationFn: (address: string) =>
      externalApps.openNavigation({ address, position: stop.position }),
  });

  return (
    <>
      <View style={styles.tiles}>
        {address ? (
          <ActionTile
            icon="navigate-outline"
            label={t.point.navigate}
            onPress={() => directions.mutate(address)}
          />
        ) : null}
        {contactPhone ? (
          <ActionTile
            icon="call-outline"
            label={t.point.call}
            onPress={() => call.mutate(contactPhone)}
          />
        ) : null}
        {address ? (
          <ActionTile
            icon="key-outline"
            label={t.point.editSite}
            onPress={() => router.navigate(`/site/${stop.id}`)}
          />
        ) : null}
        {stop.status === 'open' && (
          <ActionTile
            icon="play-skip-forward-outline"
            label={t.point.skip.open}
            onPress={() => setIsSkipDialogOpen(true)}
          />
        )}
      </View>
      {call.isError && <FieldError message={`${t.common.callFailed} ${contactPhone}`} />}
      {directions.isError && <FieldError message={t.point.navigateFailed} />}
      {isSkipDialogOpen && (
        <SkipDialog pointId={stop.id} onClose={() => setIsSkipDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.primaryButton,
    minWidth: sizes.key,
    padding: 6,
    borderRadius: radii.md,
  },
});
