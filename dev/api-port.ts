export const DEV_API_PORT = 3000;
