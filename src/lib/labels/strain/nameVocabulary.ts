function createWordPattern(words: string): RegExp {
  return new RegExp(`(?<![a-z])(?:${words.trim().split(/\s+/).join('|')})(?![a-z])`, 'i');
}

/** Nouns that mark a phrase as a company. */
export const COMPANY_WORD = createWordPattern(String.raw`
  llc inc ltd co corp company farms? gardens? cultivation cultivators growers grown brands? labs?
  laborator(?:y|ies) analytical analytics extracts extractions organics botanicals naturals pharms?
  dispensary wellness collective holdings group industries enterprises nursery ranch acres estates?
  apothecary remedies therapeutics medicinals genetics provisions supply pharmacy health greenhouses?
  partners edibles confections
`);

/** Words of record keeping, addresses, warnings and directions. No name contains one. */
export const NON_NAME_WORD = createWordPattern(String.raw`
  batch lot uid id pkg packaged? packed harvest(?:ed)? exp expir\w+ dated? test(?:ed|ing)? mfg sku
  manufactur\w+ produc(?:ed|er) distribut\w+ cultivat(?:ed|or) process(?:ed|or) dispensed sold
  patient physician doctor dr\.?\s\w+,?\smd rx order qty price metrc tag sample serial method
  strain cultivar category lineage parents cross effects? aromas? flavou?rs? notes taste ingredients? allergens?
  servings? dose dosage directions activation onset storage store nutrition calories
  warning caution keep children reach adults? only use not may this contains? drive driving health
  illegal law pregnan\w+ poison safe kids government statement information results? analysis
  certificate potency profile cannabinoids? terpenes? terps total moisture pass(?:ed)? analyte
  delta\s?\d tetrahydro\w+ cannabidiol\w* thc\w? cb[dgnc]\w? myrcene limonene caryophyllene pinene linalool humulene terpinolene ocimene
  www com street ave avenue rd blvd pkwy suite hwy phone tel scan thank made since est
  relax\w* calm\w* uplift\w* euphori\w+ energi[sz]\w+ creative sleepy focused earthy
  dominan\w+ avertissement garde enfants emball\w+ poids
`);

/** License keys follow the holder's name on the same line. */
export const LICENSE_WORD = createWordPattern(String.raw`
  (?:(?:state|retail(?:er)?|dispensary|facility|cultivation|producer|processor)\s)?lic(?:en[sc]e[de]?)?
  permit ubi mmtc registration reg ocm cdph
`);

/** Product forms and grades. They stand beside a name and are never part of it. */
export const FORM_WORD = createWordPattern(String.raw`
  (?:dried|whole|ground|usable|medical|adult[-\s]use|craft|small|mini|milled|fine|exotic|pure|raw|organic|natural|quality|select|classic|original)(?=\s?(?:cannabis|mari|flower|bud|pre-?\s?roll|vape|cart|oil|distillate))
  cannabis mari[jh]uana hemp flowers? buds? smalls shake trim popcorn dry\s?leaf s[ée]ch[ée]e?
  pre-?\s?rolls? pre-?\s?rolled joints? blunts? infused prepack(?:aged)? pre-pack eighth quarter
  (?:live|cured)\s?(?:hash\s)?(?:resin|rosin|sugar|badder|batter|budder|sauce|diamonds) liquid\sdiamonds
  sugar\swax diamonds\s(?:&|and)\ssauce inflorescence ready[-\s]to[-\s](?:use|roll|grind)
  cold\scure (?:bubble\s)?hash(?!\s?plant) resin rosin shatter wax badder budder crumble kief rso
  concentrates? distillate extract oil vapes? vaporizer cartridges? carts? pods? pens? disposable
  all[-\s]in[-\s]one 510 syringe tincture full[-\s]spectrum solventless co2 bho
  premium indoor outdoor greenhouse sun-?\s?grown top\s?shelf small\sbatch hand[-\s]?trimmed reserve
  jar pouch pack net\s?(?:wt|weight|contents?)\.? weight recreational medical
`);

/** Words that are common in strain names and rare in brand names. */
export const STRAIN_WORD = createWordPattern(String.raw`
  kush haze og diesel skunk chem dawg dog glue cookies? cake pie gelato runtz sherbe?r?t mints?
  dream widow cheese punch cream candy sour sweet sugar berry \w{4,6}berry cherry lemon lime orange
  grape banana mango apple pineapple peach papaya guava melon tangerine tropic\w+ citrus garlic
  purple blue pink white black super jack afghani? thai durban breath fuel gas crack poison wreck
  \w{3,6}wreck zkittlez biscotti mochi truffle butter jelly jam gum bubba gorilla ghost alien
  sundae sorbet muffin pancakes? cereal milk
  marmalade lemonade mojito
  animal wedding birthday ice frost\w* fritter donut waffles? soda juice fire lights fruit express
`);

/** Of `STRAIN_WORD`, the ones that are never a flavor. */
export const CULTIVAR_WORD = createWordPattern('kush haze og diesel skunk');
