// Countries with many towns of the same name. The keys are GeoNames first-level admin codes.
// prettier-ignore
const SUBDIVISION_NAMES = {
  US: {
    AK: 'Alaska', AL: 'Alabama', AR: 'Arkansas', AZ: 'Arizona', CA: 'California', CO: 'Colorado',
    CT: 'Connecticut', DC: 'District of Columbia', DE: 'Delaware', FL: 'Florida', GA: 'Georgia',
    HI: 'Hawaii', IA: 'Iowa', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', KS: 'Kansas',
    KY: 'Kentucky', LA: 'Louisiana', MA: 'Massachusetts', MD: 'Maryland', ME: 'Maine',
    MI: 'Michigan', MN: 'Minnesota', MO: 'Missouri', MS: 'Mississippi', MT: 'Montana',
    NC: 'North Carolina', ND: 'North Dakota', NE: 'Nebraska', NH: 'New Hampshire',
    NJ: 'New Jersey', NM: 'New Mexico', NV: 'Nevada', NY: 'New York', OH: 'Ohio', OK: 'Oklahoma',
    OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina',
    SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VA: 'Virginia', VT: 'Vermont',
    WA: 'Washington', WI: 'Wisconsin', WV: 'West Virginia', WY: 'Wyoming',
  },
  CA: {
    '01': 'Alberta', '02': 'British Columbia', '03': 'Manitoba', '04': 'New Brunswick',
    '05': 'Newfoundland and Labrador', '07': 'Nova Scotia', '08': 'Ontario',
    '09': 'Prince Edward Island', 10: 'Quebec', 11: 'Saskatchewan', 12: 'Yukon',
    13: 'Northwest Territories', 14: 'Nunavut',
  },
  AU: {
    '01': 'Australian Capital Territory', '02': 'New South Wales', '03': 'Northern Territory',
    '04': 'Queensland', '05': 'South Australia', '06': 'Tasmania', '07': 'Victoria',
    '08': 'Western Australia',
  },
  GB: { ENG: 'England', NIR: 'Northern Ireland', SCT: 'Scotland', WLS: 'Wales' },
};
const COUNTRY_ALIASES = { US: 'USA', GB: 'UK', TR: 'Turkey' };

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** @returns {{ label: string, searchNames: string[] }} Such as 'Texas, United States'. */
export function describeRegion(countryCode, adminCode) {
  const subdivisionName = SUBDIVISION_NAMES[countryCode]?.[adminCode];
  const label = [subdivisionName, countryNames.of(countryCode)].filter(Boolean).join(', ');
  const stateCode = countryCode === 'US' && adminCode;
  const searchNames = [label, countryCode, COUNTRY_ALIASES[countryCode], stateCode];
  return { label, searchNames: searchNames.filter(Boolean) };
}
