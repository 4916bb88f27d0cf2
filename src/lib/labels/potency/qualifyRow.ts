import { isAnalyte, isValue, type Qualifiers, type Token } from './tokens';

function isBasisQualifier(token: Token): boolean {
  return token.kind === 'qualifier' && token.basis !== undefined;
}

function needsQualifier(token: Token): boolean {
  return isValue(token) && (!token.unit || (token.unit === 'mg' && !token.basis));
}

export function addQualifiers(token: Token, { unit, basis }: Qualifiers): Token {
  return { ...token, unit: token.unit ?? unit, basis: token.basis ?? basis };
}

/** "THC (mg/g) 215" and "THC per serving": the qualifier belongs to the analyte before it. */
function qualifyAnalytes(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (!isAnalyte(token)) return token;
    const [first, second] = tokens.slice(index + 1, index + 3);
    if (first?.kind !== 'qualifier') return token;
    const qualifiedToken = addQualifiers(token, first);
    return second?.kind === 'qualifier' ? addQualifiers(qualifiedToken, second) : qualifiedToken;
  });
}

/** "Per serving: THC 5 mg, CBD 5 mg". */
function applyLeadingBases(tokens: Token[]): Token[] {
  let basis: Qualifiers['basis'];
  return tokens.map((token) => {
    if (isBasisQualifier(token)) basis = token.basis;
    return isValue(token) ? addQualifiers(token, { basis }) : token;
  });
}

/** "5 mg THC, 5 mg CBD per serving" covers both values; "THC 100 mg (10 mg each)" covers one. */
function qualifyPhrase(phrase: Token[], qualifier: Token): Token[] {
  const values = phrase.filter(isValue).filter(needsQualifier);
  const analytes = new Set(phrase.filter(isAnalyte).map((token) => token.analyte));
  const coveredValues = new Set<Token>(values.length > analytes.size ? values.slice(-1) : values);
  return phrase.map((token) =>
    coveredValues.has(token) ? addQualifiers(token, qualifier) : token,
  );
}

function applyTrailingBases(tokens: Token[]): Token[] {
  const phrases: Token[][] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    if (!isBasisQualifier(token)) return;
    phrases.push(qualifyPhrase(tokens.slice(startIndex, index + 1), token));
    startIndex = index + 1;
  });
  return [...phrases.flat(), ...tokens.slice(startIndex)];
}

/** Copies each unit and basis of a row onto the values and analytes that it describes. */
export function qualifyRow(tokens: Token[]): Token[] {
  const isBasisLeading = tokens.findIndex(isBasisQualifier) < tokens.findIndex(needsQualifier);
  return qualifyAnalytes(isBasisLeading ? applyLeadingBases(tokens) : applyTrailingBases(tokens));
}
