export const DEMO_EMAIL = 'demo@piaoji.example';
/** The password of the demo member and of every member that tests create. */
export const DEMO_PASSWORD = 'piaoji-demo';
