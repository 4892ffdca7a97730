import { WorkInHand } from '@/components/dashboard/WorkInHand';
import { DeletionBanner } from '@/components/deletion/DeletionBanner';
import { LowStockFigure } from '@/components/alerts/LowStockFigure';
import { InboxButton } from '@/components/inbox/InboxButton';
import { InboxSettingsRow } from '@/components/inbox/InboxSettings';
import { PhoneNotifier } from '@/components/inbox/PhoneNotifier';
import { ItemOutlook } from '@/components/outlook/ItemOutlook';
import { ItemPhoto } from '@/components/photos/ItemPhoto';
import { SendPhotos } from '@/components/photos/SendPhotos';
import { WaitingLoansFigure } from '@/components/loans/WaitingLoansFigure';
import { OverdueFigure, ProfitFigure } from '@/components/reports/DashboardFigures';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { KeepInStep } from '@/components/sync/KeepInStep';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ScaleLabelSetting } from '@/components/till/ScaleLabelSetting';
import { OwnTasks, ReviewsFigure } from '@/components/reviews/ToDo';
import type { Slots } from '@/contexts/slots';

/** What the areas add to the frame. Each is mounted only while a member is signed in. */
export const slots: Slots = {
  banners: [SyncBanner, DeletionBanner],

  headerActions: [InboxButton],

  background: [KeepInStep, SendPhotos, PhoneNotifier],

  dashboardFigures: [
    WorkInHand,
    LowStockFigure,
    OverdueFigure,
    ProfitFigure,
    ReviewsFigure,
    WaitingLoansFigure,
  ],

  dashboardCards: [OwnTasks],

  itemSections: [ItemOutlook, ItemPhoto],

  settingsSections: [InboxSettingsRow, ScaleLabelSetting, SecuritySection],
};
