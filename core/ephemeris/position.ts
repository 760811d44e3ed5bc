/** In degrees, and degrees a day. Each stage of the ephemeris writes into one of these, as making objects is slow on Hermes. */
export interface SkyPosition {
  longitude: number;
  latitude: number;
  speed: number;
}
