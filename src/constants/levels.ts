export const levels = [
  { value: 'light', label: 'Light', detail: 'Best picture' },
  { value: 'balanced', label: 'Balanced', detail: 'Good for most videos' },
  { value: 'strong', label: 'Strong', detail: 'Smallest file' },
] as const;

export const videoModes = [
  { value: 'level', label: 'Level' },
  { value: 'target', label: 'Target size' },
] as const;
