import { anyOf } from './phrases';

export const URGENT_SIGNS = anyOf(`
  emergenc* urgent* dying poison* toxic* overdos* swallow* ingest* ate eaten drank chok*
  chocolate grapes? raisins? xylitol antifreeze onions? garlic mushrooms? bait pellets batter(y|ies)
  seiz* convuls* fitting (a|having)_fits? collaps* unconscious unresponsive faint* passed_out paraly*
  breathe breathing gasp* bleed* blood* bloat* retch* heat_?stroke overheat* drown* burn*
  hit_by run_over attacked bitten snake* adder* stung broke* fractur* fell gums? swollen
  algae insulin (belly|stomach|tummy)_(\\w+_){0,2}(tight|hard|twisted) (tight|hard)_(belly|stomach|tummy)
  (cant|cannot|wont|not|unable_to)_(stand|get_up|wake|move|walk|pee|wee|urinate)*
`);

export const HEALTH_SIGNS = anyOf(`
  sick* ill illness unwell poorly symptom* disease* health* diagnos* infect* fever* temperature pain*
  hurt* sore* ach(e|es|ing) injur* wound* cuts?_(on|in|his|her) limp* lame stiff* sprain* swell*
  vomit* (throw*|threw)_up puk* diarr* constipat* stools? runny cough* sneez* wheez* pant(s|ing)
  itch* scratch* lick* rash* lumps? bumps? scab* bald* red discharge pus ooz* smell* stink* drool*
  shak* shiver* trembl* wobbl* dizz* letharg* weak* tired whimper* yelp* thirst* appetite weight
  (not|isnt|wont|stopped|refus*(_to)?|hasnt)_(eat|drink|poo|pee)* off_(his|her|their)_food
  fleas? ticks? \\w{0,6}worm* mites? parasit* allerg* arthrit* diabet* cancer* tumou?r* parvo* rabies
  medic* meds drugs? pills? tablets? dos(e|es|age|ing) mg ml antibiotic* painkiller* supplement*
  ibuprofen paracetamol acetaminophen aspirin tylenol advil benadryl antihistamine* melatonin cbd
  vaccin* jabs? shots booster* neuter* spay* pregnan* surgery stitches anxi* eyes? ears? skin
  nose paws? legs? belly stomach tummy throat stuck nause* mange injection* scoot* hunch* hoarse
  (can|may|should)_(\\w+_){1,3}(eat|drink) safe_(for|to) bad_for
`);
