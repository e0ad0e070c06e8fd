import { splitKeywords } from './parser/keywords';

/** A fund house whose name is also an everyday word is listed with the word that follows it. */
const FUND_HOUSES = splitKeywords(`360 one, abakkus, absl, angel one, axis, bajaj, bandhan,
  bank of india, baroda, birla, blackrock, bnp, canara, capitalmind, dsp, edelweiss, fidelity,
  franklin, groww, hdfc, helios, hsbc, icici, idbi, idfc, iifl, invesco, iti, jio, jioblackrock, jm,
  kotak, lic, mahindra, mirae, motilal, navi, nippon, nj, old bridge, parag parikh, pgim, ppfas, quant,
  quantum mf, quantum mutual, reliance, robeco, samco, sbi, shriram, sundaram, tata, taurus, templeton,
  trust mf, trust mutual, unifi, union mf, union mutual, uti, vanguard, white oak, whiteoak, zerodha`);

/** Two or more capitalized words before "Fund", as in "Sunrise Bluechip Fund". */
const SCHEME_NAME_PATTERN =
  /\b(?!(?:Your|The|An?|For|In|With|Equity|Debt) )[A-Z][\w&-]* (?:[A-Z\d&][\w&-]* )+(?:Fund|ETF|Scheme)\b/g;

export function findFundHouses(text: string): string[] {
  const sentence = ` ${text.toLowerCase().replace(/[^a-z\d]+/g, ' ')} `;
  return FUND_HOUSES.filter((fundHouse) => sentence.includes(` ${fundHouse} `));
}

/** Names in the form of a scheme's, whether or not such a scheme exists, in lower case. */
export function findSchemeNames(text: string): string[] {
  return (text.match(SCHEME_NAME_PATTERN) ?? []).map((name) => name.toLowerCase());
}
