/** The sync code of the demo set. CI checks that no release bundle contains it. */
export const DEMO_SYNC_CODE = 'DEM07K4WQ9XT';
