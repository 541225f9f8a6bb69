import { anyOf, NOT_THE_MEMBER, oneOf } from './phrases';

export const BODY_PART = oneOf(`
  eyes? ears? skin nose mouth tongue lips? jaw face head neck throat chest belly stomach tummy spine
  legs? feet foot hips? knees? joints? paws? pads? toes? tail bum tooth teeth nails? claws?
`);
export const MEDICINE = oneOf(`
  medic* meds drugs? pills? tablets? antibiotic* antihistamine* painkiller* supplement* vitamins?
  ibuprofen paracetamol acetaminophen aspirin naproxen tylenol advil nurofen benadryl melatonin cbd
  steroids? ointments? prescri*
`);

/** "I'm tired" and "my legs hurt" say nothing of the dog. */
export const OF_THE_MEMBER = anyOf(`
  (im|i_am|i_feel|we_are|^were)_((so|very|really|too|a_bit)_)?(dying|\\w+(?<!ing))
  (\\w+_)?my_(${BODY_PART}|back|arms?)(_\\w+)?
`);

const TREATMENT = `
  vets? veterinar* clinics? (animal|pet)_(hospital|doctor) ${MEDICINE} dos(e|es|age|ing) \\d{0,4}mg
  vaccin* jabs? shots booster* injection* surgery operation stitches neuter* spay* castrat*
  x_?rays? check_?up pregnan* (is|shes|dog)_in_(heat|season)
`;
const AILMENT = `
  sick* ill unwell poorly illness* symptom* disease* diagnos* infect* fever*
  \\w+(itis|osis|emia|plasia) allerg* diabet* cancer* tumou?r* parvo* rabies giardia epilep*
  flu glands? hot_spots? kidneys? bladder pain(s|ful)? hurt* sore* ach(e|es|ing) injur* wound*
  cuts?_(on|in) limp* lame stiff* sprain* swell* bruis* blister* abscess* ulcer* cysts? lumps?
  vomit* (throw*|threw)_up puk* nause* diarr* diarh* constipat* stools? runny urin* incontinen*
  cough* sneez* wheez* hoarse itch* rash* scab* bald* mange discharge pus ooz* drool* scoot(s|ing)?
  shiver* trembl* wobbl* dizz* letharg* whimper* yelp* hunch* fleas? ticks? \\w{0,6}worm* mites?
  lice parasit* appetite (over|under)weight obese (los(t|es|ing)|gain*)_(\\w+_)?(weight|fur|hair)
  ${NOT_THE_MEMBER}(not|isnt|wont|stopped|refus*(_to)?|hasnt|doesnt)_(eat|drink|poo|pee)*
  off_(his|her|their)_food
`;
const IS_IT_SAFE = `
  toxic poisonous (bad|harmful|dangerous)_(for|to)_(dog|pup|him|her|my)*
  ^(can|may)_(?!i_|we_|you_)(\\w+_){1,3}(eat|drink|have)(?!_(at|in|with|a_bath|a_walk)\\b)
  ^(is|are)_(?!it_|the|this|dog|pup|pub|cafe|park|restaurant)(\\w+_){1,3}(ok|okay|safe|bad)
`;

/** Phrases that have no everyday meaning in a question about a dog. */
export const HEALTH_SIGNS = anyOf(TREATMENT + AILMENT + IS_IT_SAFE);

/** Phrases that may tell of an ailment or of nothing: "tired", "his legs", "lately". */
export const DOUBTFUL_SIGNS = anyOf(`
  ${BODY_PART} (his|her)_(back|side|body|hair|fur) (him|her)self heart gums? breath
  tired weak sleepy thirsty exhausted blind deaf anxi* health* weight temperature teething rest
  (buy|sells?)_\\w{3,} pant(s|ing) shak(es|ing|y) scratch* lick* smell* stink* bumps?
  crying cries touch* stuck swallow* chewed burnt burned torn stings? bit_(him|her|my|me) accident
  urgent* worr* wrong normal strange(ly)? weird* odd(ly)? acting what_happens what_to_do
  sudden* lately anymore no_longer than_(usual|before) stopped refus* (wont|not|isnt)_walk*
  treat(ing|ment|_(an?|my|his|her)) cure remed* reaction recover* ^(can|may)_i_(give|feed)
  (dog|puppy)_(with|who_has|that_has)_(?!me|us|my|other|another)\\w+ after_(eating|drinking|being)
  walk*_(with|after)_(?!(my|our|the|me|us|him|her|work|lunch|dinner|breakfast|feeding)\\b)\\w+
`);
