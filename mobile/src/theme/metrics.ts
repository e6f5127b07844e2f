export const spacing = { margin: 18, gap: 12, cardPadding: 16 };

export const radius = { control: 10, card: 14, heroCard: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;

/** The width of a large phone, which sheets and toasts never exceed. */
export const MAX_OVERLAY_WIDTH = 440;
