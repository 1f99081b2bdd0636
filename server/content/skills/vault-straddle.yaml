name: Straddle vault
japaneseName: 開脚跳び
japaneseReading: かいきゃくとび
taskGroup: counter-rotation-vaults
position: 1
stage: elementary-3-4
preparatorySkillIds:
  - mat-seal-walk
  - mat-bunny-hop
  - vault-step-on-jump-off
  - vault-hurdle-step
  - vault-straddle-on
  - vault-straddle-off
  - vault-jump-off
  - vault-leapfrog
  - vault-tyre-leapfrog
explanation: >-
  Run smoothly, leap from one foot and punch the board with both feet together. Fly forward and
  put your hands on the far end of the box, opening your legs wide. Let your shoulders travel
  past your hands, then push the box down and back. This push stops you tipping forward and lifts
  your chest again, just like in leapfrog. Close your legs in the air, look ahead and bend your
  knees to land quietly.
keyPoints:
  - text: Punch the board with both feet together.
    keyframe: two-foot contact
  - text: Reach for the far end of the box.
    keyframe: hands far
  - text: Open your legs and push the box down and back.
    keyframe: push
  - text: Close your legs and land with soft knees.
    keyframe: soft landing
feelCues: ['Boom, tap, land', Throw the box behind me, Land like a cat]
commonMistakes:
  - symptom: You stop and sit on top of the box.
    correction: Put your hands further along, and let your shoulders move past them.
    remedialSkillId: vault-straddle-off
  - symptom: You slow down and take tiny steps before the board.
    correction: Start from the same spot each time and make your last step a long, low leap.
    remedialSkillId: vault-hurdle-step
  - symptom: Your hands stay on the box and you sit on your wrists.
    correction: Give one quick push, and let go before your legs pass your arms.
    remedialSkillId: vault-leapfrog
safetyNote: >-
  Wait until the landing mat is clear and your coach is standing beside the box. Keep your hands
  flat and never hold on to the edge.
requiresInstructor: true
quiz:
  - prompt: How do your feet hit the board?
    options: [Both together, One after the other, Heels first]
    correctIndex: 0
    reason: Two feet at once give the strongest bounce.
  - prompt: What is your last step before the board like?
    options: [A tiny shuffle, A stop and a crouch, A long low leap]
    correctIndex: 2
    reason: A long, low leap keeps the speed of your run.
  - prompt: Where do your hands go?
    options: [On the near end, On the far end, On the two sides]
    correctIndex: 1
    reason: With your hands far along, your bottom clears the end of the box.
  - prompt: What are your arms like on the box?
    options: [Bent and loose, Crossed over each other, Straight and strong]
    correctIndex: 2
    reason: Straight arms give a quick, firm push.
  - prompt: Which way do you push the box?
    options: [Down and back, Forward and away, Off to one side]
    correctIndex: 0
    reason: Pushing down and back sends you up and forward.
  - prompt: What do your shoulders do over the box?
    options: [Stay behind your hands, Move past your hands, Drop onto your hands]
    correctIndex: 1
    reason: Shoulders that stay behind your hands act like a brake.
  - prompt: What do your legs do as you pass the box?
    options: [Open wide, Kneel on top, Cross over]
    correctIndex: 0
    reason: Wide legs pass on each side without touching.
  - prompt: Where do you look after the push?
    options: [Back at the box, Straight ahead, At your tummy]
    correctIndex: 1
    reason: Looking ahead helps your chest come up.
  - prompt: How do you land?
    options: [With locked knees, On one foot, With bent knees]
    correctIndex: 2
    reason: Bent knees soak up the landing like springs.
  - prompt: When can you start your run?
    options: [When the person ahead jumps, When your coach is ready, When your friends count down]
    correctIndex: 1
    reason: Your coach checks that the mat is clear and is there to catch you.
