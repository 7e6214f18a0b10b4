import { router } from 'expo-router';

import type { MediaKind } from '@/core/model';

export const settingsRouteFor = (kind: MediaKind) =>
  kind === 'video' ? ('/video' as const) : ('/photos' as const);

export const goHome = (): void => router.dismissTo('/');

/** A screen reached by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
