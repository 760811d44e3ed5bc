export const settings = {
  settings: {
    groups: {
      charts: 'Charts',
      aspects: 'Aspects',
      points: 'More points',
      pictures: 'Exported pictures',
      library: 'Your library',
    },
    defaultHouseSystem: 'Default house system',
    defaultZodiacMode: 'Default zodiac',
    ayanamsa: 'Sidereal ayanamsa',
    orbSet: 'Orb set',
    showSeconds: { title: 'Show seconds', detail: 'Positions and orbs to the arc-second' },
    showChiron: { title: 'Show Chiron', detail: 'On wheels, in lists and in aspects' },
    minorAspects: { title: 'Minor aspects', detail: '30°, 45°, 72°, 135°, 144° and 150°' },
    aspectsToAngles: { title: 'Aspects to ASC and MC', detail: 'With the same orbs as a planet' },
    birthDataInPictures: { title: 'Name and birth data', detail: 'In the picture and its file name' },
    darkPictures: { title: 'Dark palette', detail: 'In place of print colours on white' },
    orbs: {
      title: 'Custom orbs',
      luminary: 'With the Sun or Moon',
      other: 'Other pairs',
      narrower: 'Narrower: {{name}}',
      wider: 'Wider: {{name}}',
    },
    saveFailed:
      'This setting could not be stored, and will last only until the app closes. The cause: {{reason}}',
  },
  about: {
    title: 'About',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    purpose:
      'A chart calculator for practising and student astrologers. It calculates, shows its working, and leaves the reading to you.',
    privacy: 'Privacy',
    promise:
      'There is no account, server or analytics. Cuspwright collects nothing and shares nothing: your charts and places stay on this device.',
    leaves:
      'Only Map Pick uses the network. Its map, and “Open in external map”, tell the map’s provider which area you are looking at. A picture or file that you export is yours to send.',
    credits: 'Credits',
    planets: {
      title: 'Planets',
      text: 'Integrated from the figures of NASA JPL’s DE431 ephemeris and Horizons system.',
    },
    places: {
      title: 'Places',
      text: 'GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence, selected and indexed for this app.',
    },
    zones: {
      title: 'Time zones',
      text: 'The IANA time zone database (tzdb), with its historical zones. Public domain.',
    },
    earth: {
      title: 'The Earth’s rotation',
      text: 'The IERS, the US Naval Observatory, and Stephenson, Morrison and Hohenkerk (2016).',
    },
    fonts: {
      title: 'Fonts and icons',
      text: 'Noto Serif, Noto Sans Symbols and Manrope, under the SIL Open Font License 1.1. Feather icons, under the MIT licence.',
    },
  },
};
