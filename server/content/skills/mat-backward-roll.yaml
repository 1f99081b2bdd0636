name: Backward roll
japaneseName: 後転
japaneseReading: こうてん
taskGroup: backward-rolls
position: 1
stage: elementary-3-4
preparatorySkillIds:
  [mat-rock-and-roll, mat-tucked-circle-roll, mat-simple-backward-roll, mat-frog-stand]
explanation: >-
  Squat with plenty of mat behind you and hold your hands by your ears, as if you were carrying two
  pizzas. Look at your knees, sit back and roll quickly along a curved spine. Your palms land flat
  beside your head, fingers pointing at your shoulders. As your hips pass over your face, push the
  mat away hard. That push lifts your body and makes a gap for your head to slip through. Land on
  your toes and stand.
keyPoints:
  - text: Hold your palms up by your ears, with your elbows in front.
    keyframe: palms up
  - text: Sit back and stay curled, with your knees close.
    keyframe: round back
  - text: Set both palms flat beside your head.
    keyframe: hands plant
  - text: Push hard as your hips go over, to free your head.
    keyframe: hips over
  - text: Arrive on your feet with your knees off the mat.
    keyframe: squat
feelCues: [Carry two pizzas, Squash the pizzas, 'Hips over, then push']
commonMistakes:
  - symptom: You stall on your shoulders and roll back the way you came.
    correction: Sit a little further from your heels and keep your knees pulled in.
    remedialSkillId: mat-rock-and-roll
  - symptom: You topple over one shoulder.
    correction: Keep your elbows pointing forward and press equally with both palms.
    remedialSkillId: mat-simple-backward-roll
  - symptom: You come down on your knees.
    correction: Go on pushing until your arms are straight, and aim your toes at the mat.
    remedialSkillId: mat-frog-foot-clap
safetyNote: Your arms must lift you over your neck. If you get stuck, rock forward again and never let anyone push you over.
requiresInstructor: true
quiz:
  - prompt: Which way do your palms face at the start?
    options: [Towards the floor, Towards each other, Towards the ceiling]
    correctIndex: 2
    reason: Palms that start facing up will land flat on the mat.
  - prompt: Where do your fingers point once your hands land?
    options: [At your shoulders, Away from your body, Out sideways]
    correctIndex: 0
    reason: That way round, your arms can push their hardest.
  - prompt: When do you push hardest?
    options: [As you sit down, As your hips pass over, After your feet have landed]
    correctIndex: 1
    reason: That is when your head needs room to come through.
  - prompt: What does your chin do on the way back?
    options: [Stays tucked, Lifts to look behind, Turns to one side]
    correctIndex: 0
    reason: Throwing your head back flattens your spine and stops the roll.
  - prompt: You get stuck upside down. What should you do?
    options: [Ask for a shove, Twist your neck free, Rock forward again]
    correctIndex: 2
    reason: Forcing your way over could hurt your neck.
  - prompt: What do you land on?
    options: [Your knees, Your feet, Your shins]
    correctIndex: 1
    reason: A full push leaves space to bring your feet underneath you.
