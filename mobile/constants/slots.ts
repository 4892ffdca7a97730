import { DeletionBanner } from '@/components/deletion/DeletionBanner';
import { ItemPhoto } from '@/components/photos/ItemPhoto';
import { SendPhotos } from '@/components/photos/SendPhotos';
import { OverdueFigure, ProfitFigure } from '@/components/reports/DashboardFigures';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { KeepInStep } from '@/components/sync/KeepInStep';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ScaleLabelSetting } from '@/components/till/ScaleLabelSetting';
import { ReviewsFigure } from '@/components/reviews/ToDo';
import type { Slots } from '@/contexts/slots';

/** What the areas add to the frame. Each is mounted only while a member is signed in. */
export const slots: Slots = {
  banners: [SyncBanner, DeletionBanner],

  headerActions: [],

  background: [KeepInStep, SendPhotos],

  dashboardFigures: [OverdueFigure, ProfitFigure, ReviewsFigure],

  dashboardCards: [],

  itemSections: [ItemPhoto],

  settingsSections: [ScaleLabelSetting, SecuritySection],
};
