import { createContext } from 'react';

/** False while another screen covers this one, whose queries then rest. */
export const InViewContext = createContext(true);

/** Where a screen stands: as one of the member's tabs, pushed over them, or beside a list. */
export const PlacementContext = createContext<'tab' | 'pushed' | 'pane'>('pushed');

export const ClosePaneContext = createContext<(() => void) | null>(null);

/** True under an open dialog or sheet. */
export const CoveredContext = createContext(false);

export const OnCardContext = createContext(false);
