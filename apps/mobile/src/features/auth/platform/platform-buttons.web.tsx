/** Apple's and Google's sheets belong to the phones. In a browser, sign-in is by email. */
export const PlatformButtons = () => null;
