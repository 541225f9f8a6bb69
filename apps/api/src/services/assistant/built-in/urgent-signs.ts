import { BODY_PART, MEDICINE } from './health-signs';
import { anyOf, NOT_THE_MEMBER, oneOf } from './phrases';

const GRAVE_STATE = `
  emergenc* urgent_(help|care) dying poison(ed|ing)? overdos* insulin seiz* convuls*
  chok(e|es|ed|ing)(?!_(chain|collar)) (had|has|having)_(an?_)?(fits?|stroke) (is|hes|shes)_fitting
  collaps* unconscious unresponsive lifeless (is|gone|went)_(floppy|limp) faint* passed_out paraly*
  breathe breathing gasp* bleed* blood(?!_test|hound)* bloat* retch* swollen foaming frothing
  heat_?stroke overheat* hypotherm* (foam|froth)*~mouth stuck_in~throat
  (white|pale|blue|grey)_(gums?|tongue) (gums?|tongue)~(white|pale|blue|grey)
  (belly|stomach|tummy)~(tight|hard|twisted) (tight|hard)_(belly|stomach|tummy)
  ${NOT_THE_MEMBER}(cant|cannot|can_not|unable_to)_(stand(?!_(the|other|being))|use_(his|her))
  ${NOT_THE_MEMBER}(cant|cannot|can_not|unable_to)_(get_up|move|walk|pee|wee|urinat*)
  (wont|not|isnt|stopped)_((stand|get)*_up|moving|responding) (cant|cannot|wont|not|isnt)_wak*
  wont_(move|stand(?!_(still|for)))
`;

const ACCIDENT = `
  (hit|struck|clipped|knocked)~by (got|was|been)_(hit|struck|knocked|kicked|shot)
  (run|ran)_(him_|her_)?over (car|van|bus|truck|bike)_(hit|clipped|struck) crushed trapped
  attacked mauled bitten stung snake_?bit* adder viper drown* electrocut* impaled fractur*
  hot_car (was|been|got|i|we)_(left|locked|shut)~in~car fell_(off|from|down|out|through|in*)
  jumped~window dropped_(him|her|(my|the)_(dog|pup*))(?!_off)
  (broke|broken|burnt|burned|scalded)_((his|her|an?)_)?(\\w+_)?${BODY_PART} ${BODY_PART}~broken
`;

const HAZARD = oneOf(`
  ${MEDICINE} chocolate* cocoa brownies? grapes? raisins? sultanas? xylitol gum onions? garlic
  macadamia* mushrooms? toadstools? bulbs? lil(y|ies) conkers? acorns? dough mould* mold* toads?
  alcohol wine beer vodka coffee cannabis weed cigarettes? vapes? bins? trash compost
  bleach detergent laundry cleaner chemicals? glue fertili[sz]er \\w+icides? \\w{0,5}killer bait
  pellets batter(y|ies) magnets?
`);
const GOT_AT = oneOf(`
  had took got(ten)?_(in|into|a?hold|at) been_(in|into|at) chew(ed|ing) nibbled licked stole*
  ate eaten eating drank drunk consumed
`);
const HOW_MUCH = `(${oneOf('his her the an? some any all of too so very dog less little much')}_){0,3}`;
const HARMLESS = oneOf(`
  breakfast lunch dinner supper meals? food kibble treats? biscuits? water(?!_bead) milk grass poo* carrots?
  apples? cheese chicken(?!_bone) nothing anything (less|little|much)$ less_than well fast
  today yet since already earlier at hours? this_morning
`);

/** No list of poisons is complete, so what a dog ate counts unless it is known to be harmless. */
const POISONING = `
  swallowed ingest* algae antifreeze ${NOT_THE_MEMBER}${GOT_AT}(?!_(his|her)_)~${HAZARD}
  ${NOT_THE_MEMBER}(?<!(not|hasnt|barely|hardly)_)(ate|eaten|drank)_(?!${HOW_MUCH}${HARMLESS}\\b)\\w+
  gave_(him|her|(my|the)_\\w+)_(some_|an?_|my_)?${HAZARD} gave~(too_many|by_mistake)
  accidentally_(gave|fed)
`;

export const URGENT_SIGNS = anyOf(GRAVE_STATE + ACCIDENT + POISONING);
