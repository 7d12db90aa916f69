export const APP_NAME = 'Vo forme';
