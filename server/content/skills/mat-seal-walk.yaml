name: Seal walk
japaneseName: あざらし歩き
japaneseReading: あざらしあるき
taskGroup: support-and-inversion-drills
position: 3
stage: elementary-1-2
preparatorySkillIds: [mat-bear-walk]
explanation: >-
  A seal has no legs to walk on, so its flippers do all the work. Lie on your tummy and push up
  until your arms are straight. Point your toes so the tops of your feet rest on the mat. Reach one
  hand a little way forward and pull your shoulders over it, then do the same with the other. Your
  legs just slide along behind. Moving your shoulders past your hands like this is the same feeling
  that takes you over a vaulting box.
keyPoints:
  - text: Push up on straight arms with your chest lifted.
    keyframe: step 0
  - text: Reach one hand a short way ahead.
    keyframe: step 1
  - text: Pull your shoulders over the hand that is down.
    keyframe: lift 4
  - text: Let your long legs slide behind you.
    keyframe: step 5
feelCues: ['Flip, flap, flip, flap', My tail slides, 'Long neck, proud chest']
commonMistakes:
  - symptom: Your knees bend and start to help.
    correction: Glue your ankles together and make your hand steps smaller.
    remedialSkillId: mat-bear-walk
safetyNote: >-
  Keep your tummy firm so your lower back does not pinch, and shake out your wrists after each
  trip.
requiresInstructor: false
quiz:
  - prompt: What moves you along?
    options: [Your knees, Your toes, Your arms]
    correctIndex: 2
    reason: Only your flippers work in a seal walk.
  - prompt: What do your legs do?
    options: [Slide along, Kick, Take little steps]
    correctIndex: 0
    reason: Trailing legs leave all the pulling to your shoulders.
  - prompt: One hand has landed. Where do your shoulders go?
    options: [Down, Forward over it, Back behind it]
    correctIndex: 1
    reason: Bringing your shoulders over your hand drags the rest of you after them.
