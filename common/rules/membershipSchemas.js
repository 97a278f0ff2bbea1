import { z } from 'zod';
import { idSchema } from './fieldSchemas.js';

export const roleChangeSchema = z.object({
    role: z.enum(['member', 'admin'], 'Choose member or admin.'),
});

export const leaveClubSchema = z.object({ successorId: idSchema.optional() });

export const memberRemovalSchema = z.object({
    comments: z.enum(['keep', 'delete'], 'Choose keep or delete.').default('keep'),
});
