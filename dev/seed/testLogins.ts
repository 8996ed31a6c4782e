import type { Role } from '@varsity99/core';

export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
}

const password = 'varsity99';

/** Accounts of the demo team. They exist only in the Auth emulator. */
export const TEST_LOGINS: Record<Role, TestLogin> = {
  head: { email: 'coach@example.com', password, displayName: 'Coach Rivera' },
  assistant: { email: 'assistant@example.com', password, displayName: 'Coach Whitfield' },
  teacher: { email: 'teacher@example.com', password, displayName: 'Ms. Lindqvist' },
  player: { email: 'player@example.com', password, displayName: 'Marcus Bell' },
};
