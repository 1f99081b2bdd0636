name: Dive roll
japaneseName: 跳び前転
japaneseReading: とびぜんてん
taskGroup: forward-rolls
position: 7
stage: elementary-5-6
preparatorySkillIds: [mat-forward-roll, mat-assisted-handstand-forward-roll]
explanation: >-
  A dive roll is a forward roll with a moment of flying in it. Jog a few steps, bring both feet
  together and spring up and forward with your arms reaching ahead. In the air your body makes a
  gentle rainbow, with your hips at the top. Your hands land first. Let your elbows bend like
  stiff springs while you tuck your head in, and they will set your shoulders down quietly. Begin
  with a tiny flight and make it longer little by little.
keyPoints:
  - text: Spring from both feet and reach forward.
    keyframe: take-off
  - text: Fly in a gentle curve with your hips on top.
    keyframe: flight
  - text: Meet the mat with both hands and firm arms.
    keyframe: hands land
  - text: Bend your elbows and tuck your head to land on your shoulders.
    keyframe: shoulders down
  - text: Use your speed to roll up onto your feet.
    keyframe: reach forward
feelCues: [Over a rainbow, Arms are springs, 'Feet, fly, hands, roll']
commonMistakes:
  - symptom: Your arms collapse and your shoulders hit the mat hard.
    correction: Make the dive smaller and push back against the mat as your elbows bend.
    remedialSkillId: mat-assisted-handstand-forward-roll
  - symptom: You skim along flat, with your tummy sagging.
    correction: Jump upwards more than forwards and lift your hips behind you.
    remedialSkillId: mat-bunny-hop
  - symptom: Your hands are down before your feet have left.
    correction: Aim one hand-length further away and finish the push with your toes.
    remedialSkillId: mat-forward-roll
safetyNote: Dive only onto a thick mat with your coach watching, and never over a person or anything hard.
requiresInstructor: true
quiz:
  - prompt: How do you take off for a dive roll?
    options: [From both feet, From one foot, 'From a deep, still squat']
    correctIndex: 0
    reason: Two feet send you up evenly, so you do not twist.
  - prompt: What shape do you make in the air?
    options: [A tight ball, A deep backward arch, A gentle rainbow]
    correctIndex: 2
    reason: Slightly bent hips get your back ready to roll.
  - prompt: What reaches the mat first?
    options: [Your shoulders, Your hands, Your head]
    correctIndex: 1
    reason: Your arms must slow you down before anything else lands.
  - prompt: What do your elbows do after you land?
    options: [Bend with control, Stay locked, Go loose and floppy]
    correctIndex: 0
    reason: Springy arms soak up the landing and guard your neck.
  - prompt: How big is your first dive?
    options: [As far as you can go, Very small, Waist high]
    correctIndex: 1
    reason: A small flight lets you test that your arms can hold you.
