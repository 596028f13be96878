import { lazily } from '@/utils/lazily';

// Everything but the Programme and the film page loads when it is first opened.
export const PlannerPage = lazily(async () => (await import('@/gestureCode')).PlannerPage);
export const VenuesPage = lazily(async () => (await import('@/pages/Venues')).VenuesPage);
export const InfoPage = lazily(async () => (await import('@/pages/Info')).InfoPage);
export const EventPage = lazily(async () => (await import('@/pages/Event')).EventPage);
export const VenuePage = lazily(async () => (await import('@/pages/Venue')).VenuePage);
export const ArticlePage = lazily(async () => (await import('@/pages/Article')).ArticlePage);
export const MembersPage = lazily(async () => (await import('@/pages/Members')).MembersPage);
