export interface GeoLocation {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  requestPermission(): Promise<boolean>;
  /** Never prompts. Resolves to null without the permission, and may never settle indoors. */
  getLocation(): Promise<GeoLocation | null>;
}
