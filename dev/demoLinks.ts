import type { AppLinks } from '@varsity99/app/config';

export const DEMO_LINKS: AppLinks = {
  supportUrl: 'https://example.com/support',
  privacyUrl: 'https://example.com/privacy',
};
