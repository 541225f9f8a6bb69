import { usernameField } from '@pet-friends/contracts/members';
import { z } from 'zod';

export const usernameForm = z.object({ username: usernameField });
