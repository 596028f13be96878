// The one entry to everything that needs gesture-handler and reanimated. Metro loads whatever two
// lazy entries share at start-up, so separate entries would put both libraries before the first list.
export { SheetPanel } from '@/components/Sheet/SheetPanel';
export { StillViewer } from '@/pages/Film/StillViewer';
export { PlannerPage } from '@/pages/Planner';
