import { lazily } from '@/utils/lazily';

/** A bottom sheet, open for as long as it is drawn. Its gesture code loads on first use. */
export const Sheet = lazily(async () => (await import('@/gestureCode')).SheetPanel);
