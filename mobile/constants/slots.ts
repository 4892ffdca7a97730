import { OverdueFigure, ProfitFigure } from '@/components/reports/DashboardFigures';
import type { Slots } from '@/contexts/slots';

/** What the areas add to the frame. Each is mounted only while a member is signed in. */
export const slots: Slots = {
  banners: [],

  headerActions: [],

  background: [],

  dashboardFigures: [OverdueFigure, ProfitFigure],

  dashboardCards: [],

  itemSections: [],

  settingsSections: [],
};
