import { anyOf } from './phrases';

/**
 * Words that cannot describe an ailment. No list of symptoms is complete, so a question about a
 * dog that goes beyond these words gets the vet advice too.
 */
export const EVERYDAY_WORD = anyOf(`
  a an the i im id ive me my we us our you your it its he hes she shes him his her they them their
  is are am be was do does did can could should would will may must have has got get* there this that
  what whats where wheres when which who how any some* anywhere anything one two three few many much
  and or but if so to of in into on at for from with within without by about around up out than as
  please thanks thank hi hello hey ok help tips? advice ideas? ways? best good great nice top better
  find* show* look* need* want* like know tell give suggest* recommend* plan* take bring* go going
  near* close* here local* far distance km kms m metres? meters? kilomet* miles? minutes? mins? hours?
  open* now right still currently today todays tonight morning afternoon evening days? daily weeks?
  often long times? left more enough new first young adult small big little short quick next start*
  dogs? pupp(y|ies) pups? pets? friendly allow* welcom* inside indoors? outside outdoors? rated
  places? spots? areas? cafes? coffee tea brunch breakfast lunch dinner restaurants? pubs? bars? grab
  parks? fenced enclosed secure off leash lead runs? play* vets? clinics? groom* salons? shops? stores?
  buy supplies food treats? toys? walk* stroll routes? goal target finish reach hit meet exercise
  feed* meals? water bath* wash* brush* coat fur nails? claws? trim* clip* cut teeth clean*
  train* teach* learn* sit stay come back call* recall stop* pull* bark* chew* jump* toilet potty house
  crate home alone leave car travel* trip sleep* bored* busy games? keep sociali* introduc* other
  collars? leads? harness beds? kibble half monday tuesday wednesday thursday friday saturday sunday
  people furniture shoes door hot cold summer winter weather cool warm rain* \\d+(km|m|k)?
`);

/** The question tells of a dog, rather than only asking for somewhere to take one. */
export const TELLS_OF_A_DOG = anyOf(`
  (my|our|the)_(\\w+_)?(dog|pup*) he hes she shes him his her keeps seems looks acting been since
  suddenly after why
`);
