name: Front handspring
japaneseName: 前方倒立回転跳び
japaneseReading: ぜんぽうとうりつかいてんとび
taskGroup: handstand-rotations
position: 6
stage: elementary-5-6
preparatorySkillIds: [mat-handstand-to-bridge, mat-front-walkover]
explanation: >-
  Run a few steps, hop with your arms up and stretch into a long lunge. Reach your hands far in
  front and whip your back leg up as fast as you can. That kick makes you turn. As you pass
  through handstand, bounce off the mat from your shoulders with straight arms. That push makes
  you fly. Stay long and gently arched in the air, with your eyes on your hands, and your feet
  will come down underneath you.
keyPoints:
  - text: Hop, then stretch into a long lunge.
    keyframe: lunge
  - text: Reach far and kick your back leg up fast.
    keyframe: hands, kick
  - text: Push from your shoulders with straight arms.
    keyframe: shoulder push
  - text: Stay stretched and land with your arms by your ears.
    keyframe: touchdown
feelCues: [Whip my heel over, The mat is hot, Long in the air]
commonMistakes:
  - symptom: You curl up in the air and land on your bottom.
    correction: Keep watching your hands and press your hips up until your feet land.
    remedialSkillId: mat-handstand-to-bridge
  - symptom: Your shoulders slide past your hands and you do not fly.
    correction: Keep your arms by your ears and reach further in front of your foot.
    remedialSkillId: mat-assisted-handstand
safetyNote: Only try this with your coach beside you and a soft mat to land on.
requiresInstructor: true
quiz:
  - prompt: What comes straight after the hop?
    options: [A two-foot jump, A long lunge, A deep squat]
    correctIndex: 1
    reason: The lunge turns your running speed into a strong kick.
  - prompt: What makes you turn over quickly?
    options: [A fast back-leg kick, A big nod of the head, A bend in both elbows]
    correctIndex: 0
    reason: The faster your heel travels, the faster your whole body turns.
  - prompt: Where does the push off the mat come from?
    options: [Your bent elbows, Your fingertips, Your shoulders]
    correctIndex: 2
    reason: A quick shrug with straight arms bounces you into the air.
  - prompt: What shape are you in the air?
    options: [Long and gently arched, Tucked up in a tight ball, Folded at the hips]
    correctIndex: 0
    reason: A stretched body puts your feet down underneath you.
  - prompt: You keep landing on your bottom. Where should you look?
    options: [At your knees, At your tummy, At your hands]
    correctIndex: 2
    reason: Looking for your feet curls you up and drops your hips.
