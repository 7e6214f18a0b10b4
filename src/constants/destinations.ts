import { KB, MB } from './units';

export type Destination = { name?: string; bytes: number };

/** Services change their limits, so a chip always shows its number. */
export const destinations = {
  message: [
    // Attachments grow by a third in transit: 14 MB becomes a 20 MB message.
    { name: 'Any e-mail', bytes: 14 * MB },
    { name: 'Gmail', bytes: 25 * MB },
    { name: 'Discord', bytes: 20 * MB },
    { name: 'WhatsApp', bytes: 16 * MB },
  ],
  photo: [{ bytes: 100 * KB }, { bytes: 300 * KB }, { bytes: 1 * MB }],
} satisfies Record<string, Destination[]>;
