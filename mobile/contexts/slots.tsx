import type { StockedItem } from '@erp/core/schemas/items';
import { createContext, use, type ComponentType } from 'react';

export interface Slots {
  /** Under the header of every screen. */
  banners: ComponentType[];
  /** In the header of each tab. */
  headerActions: ComponentType[];
  /** Mounted once, for work that goes on behind the screens. */
  background: ComponentType[];
  /** Each draws a `Figure`, or nothing. */
  dashboardFigures: ComponentType[];
  dashboardCards: ComponentType[];
  settingsSections: ComponentType[];
  itemSections: ComponentType<{ item: StockedItem }>[];
}

// A context, so that the frame imports none of the areas that are built on it.
export const SlotsContext = createContext<Partial<Slots>>({});

export function Slot({ name }: { name: Exclude<keyof Slots, 'itemSections'> }) {
  return use(SlotsContext)[name]?.map((Part, index) => <Part key={index} />);
}
