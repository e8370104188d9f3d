import type { ColorToken, Palette } from './palettes';

export const toneTokens = {
  brand: { foreground: 'brandForeground', tint: 'brandTint' },
  neutral: { foreground: 'foregroundSubtle', tint: 'surfaceInset' },
  synced: { foreground: 'statusSynced', tint: 'statusSyncedTint' },
  pending: { foreground: 'statusPending', tint: 'statusPendingTint' },
  failed: { foreground: 'statusFailed', tint: 'statusFailedTint' },
} as const satisfies Record<string, { foreground: ColorToken; tint: ColorToken }>;

/** The meaning of a tile, chip or notice, which selects a foreground and its tinted background. */
export type Tone = keyof typeof toneTokens;

export function getToneColors(colors: Palette, tone: Tone): { foreground: string; tint: string } {
  return { foreground: colors[toneTokens[tone].foreground], tint: colors[toneTokens[tone].tint] };
}
