/**
 * Published constants of the run time. Polynomials rise in Julian centuries of TT from J2000 and give
 * arc-seconds, unless the name says otherwise.
 */

/** IAU 2006 precession: IERS Conventions 2010, equations 5.39, 5.40 and 5.32. */
export const GENERAL_PRECESSION = [0, 5028.796195, 1.1054348, 0.00007964, -0.000023857, -3.83e-8];
export const MEAN_OBLIQUITY = [84381.406, -46.836769, -0.0001831, 0.0020034, -5.76e-7, -4.34e-8];
export const SIDEREAL_TIME_MINUS_ROTATION = [0.014506, 4612.156534, 1.3915817, -4.4e-7, -2.9956e-5, -3.68e-8];

/** The Delaunay arguments of Simon et al. 1994. */
export const DELAUNAY = {
  moonAnomaly: [485868.249036, 1717915923.2178, 31.8792, 0.051635, -0.0002447],
  sunAnomaly: [1287104.79305, 129596581.0481, -0.5532, 0.000136, -0.00001149],
  moonFromNode: [335779.526232, 1739527262.8478, -12.7512, -0.001037, 0.00000417],
  elongation: [1072260.70369, 1602961601.209, -6.3706, 0.006593, -0.00003169],
  node: [450160.398036, -6962890.5431, 7.4722, 0.007702, -0.00005939],
};

/** Meeus, Astronomical Algorithms, 2nd ed., 47.7. */
export const MEAN_NODE_DEG = [125.0445479, -1934.1362891, 0.0020754, 2.1393074e-6, -1.6497294e-8];
export const MEAN_LUNAR_INCLINATION_DEG = 5.1453964;

/** JPL DE431. */
export const SUN_GM_AU3_PER_DAY2 = 2.959122082855911e-4;
export const LIGHT_AU_PER_DAY = 173.1446326742403;
export const EARTH_MOON_MASS_RATIO = 81.30056907419062;

/**
 * The 20 largest terms of IAU 2000B nutation (McCarthy and Luzum 2003), largest first: multipliers of the
 * five Delaunay arguments, then amplitudes in 1e-7″ for longitude (sine, its rate, cosine) and for
 * obliquity (cosine, its rate, sine).
 */
export const NUTATION_TERMS: readonly (readonly number[])[] = [
  [0, 0, 0, 0, 1, -172064161, -174666, 33386, 92052331, 9086, 15377],
  [0, 0, 2, -2, 2, -13170906, -1675, -13696, 5730336, -3015, -4587],
  [0, 0, 2, 0, 2, -2276413, -234, 2796, 978459, -485, 1374],
  [0, 0, 0, 0, 2, 2074554, 207, -698, -897492, 470, -291],
  [0, 1, 0, 0, 0, 1475877, -3633, 11817, 73871, -184, -1924],
  [1, 0, 0, 0, 0, 711159, 73, -872, -6750, 0, 358],
  [0, 1, 2, -2, 2, -516821, 1226, -524, 224386, -677, -174],
  [0, 0, 2, 0, 1, -387298, -367, 380, 200728, 18, 318],
  [1, 0, 2, 0, 2, -301461, -36, 816, 129025, -63, 367],
  [0, -1, 2, -2, 2, 215829, -494, 111, -95929, 299, 132],
  [-1, 0, 0, 2, 0, 156994, 10, -168, -1235, 0, 82],
  [0, 0, 2, -2, 1, 128227, 137, 181, -68982, -9, 39],
  [-1, 0, 2, 0, 2, 123457, 11, 19, -53311, 32, -4],
  [0, 0, 0, 2, 0, 63384, 11, -150, -1220, 0, 29],
  [1, 0, 0, 0, 1, 63110, 63, 27, -33228, 0, -9],
  [-1, 0, 2, 2, 2, -59641, -11, 149, 25543, -11, 66],
  [-1, 0, 0, 0, 1, -57976, -63, -189, 31429, 0, -75],
  [1, 0, 2, 0, 1, -51613, -42, 129, 26366, 0, 78],
  [-2, 0, 0, 2, 0, -47722, 0, -18, 477, 0, -25],
  [-2, 0, 2, 0, 1, 45893, 50, 31, -24236, -10, 20],
];
