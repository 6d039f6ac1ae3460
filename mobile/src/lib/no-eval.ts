import { config } from 'zod';

// The web app's content security policy forbids eval, and Hermes runs it slowly.
config({ jitless: true });
