export type Notifications = object;
