export interface Notifications {
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  clearAll(): Promise<void>;
}

export const deviceNotifications: Notifications = { clearAll: () => Promise.resolve() };
