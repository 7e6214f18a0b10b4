export type Limits = {
  maxPhotosPerBatch: number;
  maxVideoDurationMin: number;
  minVideoKbps: number;
};

export const defaultLimits: Limits = {
  maxPhotosPerBatch: 50,
  maxVideoDurationMin: 60,
  minVideoKbps: 150,
};
