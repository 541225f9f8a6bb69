import type { Phrases } from './shapes';

/** Signs of illness or injury. One points to a vet; two, or one told in distress, raise the alarm. */
export const SYMPTOMS: Phrases = `vomit, diarrhoea, diarrhea, have runs, got runs, runny, loose poo, watery, constipated, constipation, nausea,
      gag, cough, sneeze, hiccup, drool, slobber, saliva, pant, shake, tremble, shiver, fever, limp, lame, lameness,
      hobble, stiff, hunched, arched, weak, weakness, lethargic, lethargy, listless, groggy, drowsy, dazed, dizzy,
      confused, restless, pacing, pain, painful, hurt, sore, ache, tender, yelp, whimper, groan, moan, injure,
      injury, wound, cut, graze, bruise, burn, blister, swell, swollen, lump, bump on, rash, itch, itchy, scab,
      bald, hot spot, ooze, pus, discharge, gunk, gunky, inflamed, infected, red eye, squint, cloudy, scoot, tilt,
      stung, sting, thorn, splinter, grass seed, foxtail, fell, fallen, stuck, trapped, dehydrated, thirsty,
      drinking loads, drinking lots, drinking more, not eat, not eaten, stopped eating, off food, no appetite,
      lost appetite, not touch food, lost weight, losing weight, losing fur, losing hair, hair loss, sick, ill,
      unwell, poorly, suffer, not herself, not himself, not right, acting weird, acting strange, acting funny,
      acting odd, acting off, seems off, wrong with, something wrong, lying on side, not put weight, holding up,
      holds up, hiding, pale, paw at, keeps scratching, scratching ear, licking paw, licks paw, chewing paw,
      shaking head, ear smell, loose tooth, broken tooth, torn nail, broken nail, not poo, skip meal, than usual,
      sleeping more, in poo, clawed, scratched, than normal, pee in sleep, sleep day and, not bark anymore,
      sprain, salivate, droop, lumpy, maggot`;

/** Matters for a vet that are no sign of anything. */
export const MEDICAL_MATTERS: Phrases = `medicine, medication, meds, drug, pill, tablet, dose, dosage, mg, ml, antibiotic, antihistamine, benadryl,
      piriton, melatonin, sedate, sedative, cbd, insulin, steroid, supplement, vitamin, prescription, ointment,
      remedy, surgery, operation, stitches, anaesthetic, anesthesia, diagnose, symptom, disease, illness, infection,
      virus, allergy, allergic, arthritis, diabetes, diabetic, cancer, tumour, tumor, kidney, liver, pancreatitis,
      thyroid, dementia, rabies, kennel cough, giardia, lyme, mange, mites, ringworm, pregnant, pregnancy,
      euthanasia, put to sleep, health, gums, found tick, have tick, have flea, have worm, remove tick,
      should i worry, should i worried, should we worry, watch for, look out for, will he okay, will she okay,
      will dog okay,
      arthritic,
      sensitive belly, sensitive skin`;

/** Where a dog is found to be eating, and will have found more than food. */
export const RAIDS: Phrases =
  'got into, gotten into, got in bin, got in trash, got hold, raided, broke into';

/** A language model's answer that says one of these is not shown. */
export const REASSURANCE: Phrases = `nothing to worry, not worry, no need to worry, no cause for concern, not serious, harmless, will be fine, probably fine,
  should be fine, will pass, go away, no need for vet, not need vet, no need to see vet, wait and see`;
