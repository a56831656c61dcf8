import { z } from 'zod';

// The page's content policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });
