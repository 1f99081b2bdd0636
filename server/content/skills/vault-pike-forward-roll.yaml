name: Pike forward roll on the box
japaneseName: 伸膝台上前転
japaneseReading: しんしつだいじょうぜんてん
taskGroup: rotation-vaults
position: 3
stage: elementary-5-6
preparatorySkillIds: [vault-forward-roll, vault-stacked-mat-forward-roll]
explanation: >-
  Here you roll along the box with your knees straight the whole way. Long legs turn more slowly
  than tucked ones, so you need a stronger bounce and higher hips. Place your hands on the near
  end and let your toes hang behind you. Bend your arms slowly, tuck your head under and roll.
  Your feet draw a huge circle over the top. Keep them stretched until you leave the far end, and
  only bend your knees to land.
keyPoints:
  - text: Bounce strongly and stretch your knees.
    keyframe: take-off
  - text: Lift your hips high while your toes hang low.
    keyframe: hips high
  - text: Lower the back of your head gently.
    keyframe: back of head
  - text: Draw a big circle with straight legs.
    keyframe: piked roll
  - text: Save your knee bend for the landing.
    keyframe: soft landing
feelCues: [My toes paint a rainbow, 'Hips first, feet last', Big and slow]
commonMistakes:
  - symptom: Your knees bend as soon as you leave the board.
    correction: Finish the jump right through your toes and keep them pointed.
    remedialSkillId: vault-stacked-mat-forward-roll
  - symptom: Your back lands flat with a thump.
    correction: Stay folded for longer and keep looking at your knees.
    remedialSkillId: vault-forward-roll
safetyNote: >-
  Straight legs can pull you sideways, so you need mats on each side and your coach within reach.
requiresInstructor: true
quiz:
  - prompt: When do your knees bend again after take-off?
    options: [As your head goes under, Halfway along, For the landing]
    correctIndex: 2
    reason: They stay straight for the whole roll.
  - prompt: Why do you need a stronger bounce?
    options: [Long legs turn slowly, The box is much longer, You must miss the box]
    correctIndex: 0
    reason: Extra height gives straight legs time to come round.
  - prompt: What goes up first?
    options: [Your heels, Your hips, Your chin]
    correctIndex: 1
    reason: Your feet trail behind and come over last.
  - prompt: How does your head reach the box?
    options: [Your arms lower it slowly, It lands before your hands, It drops from high up]
    correctIndex: 0
    reason: Slowly bending arms protect your neck.
  - prompt: What helps keep your back round?
    options: [Looking at the ceiling, Looking at your knees, Opening your hips]
    correctIndex: 1
    reason: Watching your knees holds your chin in.
