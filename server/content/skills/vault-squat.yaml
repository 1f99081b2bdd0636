name: Squat vault
japaneseName: かかえ込み跳び
japaneseReading: かかえこみとび
taskGroup: counter-rotation-vaults
position: 2
stage: elementary-5-6
preparatorySkillIds:
  - vault-straddle
  - mat-bunny-hop
  - vault-squat-on
  - vault-jump-off
  - vault-squat-on-to-platform
explanation: >-
  In this vault your legs stay together and fold up small underneath you. Spring from the board so
  that your hips are higher than your shoulders when your hands arrive. Give the box one quick,
  hard push and pull both knees towards your chest. Your hands must leave before your feet come
  through. That push turns you upright again and clears the way for your legs. Look ahead, unfold,
  and reach for the mat with your feet.
keyPoints:
  - text: Spring off both feet and reach forward.
    keyframe: take-off
  - text: Arrive on straight arms with your hips high.
    keyframe: hands on
  - text: Push off before your feet reach the box.
    keyframe: push
  - text: Pull your knees to your chest and look ahead.
    keyframe: knees through
  - text: Unfold your legs, then sink into the landing.
    keyframe: soft landing
feelCues: ['Push, then knees', The box is a hot plate, Small as a parcel]
commonMistakes:
  - symptom: Your toes catch the top of the box.
    correction: Get your hips higher first, so that your folded legs have room.
    remedialSkillId: vault-squat-on
  - symptom: Your hands stay down too long and you tip towards your face.
    correction: Make the push short and sharp, and lift your eyes as you let go.
    remedialSkillId: vault-squat-on-to-platform
safetyNote: >-
  Start with a low box turned sideways. Your coach stands on the landing side to catch you if your
  toes clip it.
requiresInstructor: true
quiz:
  - prompt: When do your hands leave the box?
    options: [Before your feet pass, After your feet pass, When your feet reach the mat]
    correctIndex: 0
    reason: Hands that stay down block your legs and tip you forward.
  - prompt: Where do your knees go?
    options: [Out to the sides, Onto the box, Up to your chest]
    correctIndex: 2
    reason: A tight tuck lifts your feet clear of the top.
  - prompt: What is the push like?
    options: [Long and gentle, Quick and hard, One hand at a time]
    correctIndex: 1
    reason: A sharp push is what turns you upright again.
  - prompt: Where are your hips when your hands arrive?
    options: [Level with the top of the box, Down by your heels, Above your shoulders]
    correctIndex: 2
    reason: Your legs need that space to fold underneath you.
  - prompt: Where do you look as your knees come through?
    options: [At your toes, At the wall ahead, At the board]
    correctIndex: 1
    reason: Eyes up keeps your chest from dropping.
