name: Headspring
japaneseName: 頭はね起き
japaneseReading: あたまはねおき
taskGroup: springs
position: 2
stage: elementary-5-6
preparatorySkillIds: [mat-neckspring, mat-headstand, mat-headstand-to-bridge]
explanation: >-
  Put your hands down and rest your head just in front of them, where your hair begins. Lift your
  hips but leave your straight legs hanging low. Your hips will drift past your head, and you will
  feel yourself start to topple. That is your signal! Swing your heels up and over, and shove the
  mat away at the same moment. The topple gives you the turn, while your legs and arms give you the
  height. Stay curved like a banana and land with springy knees.
keyPoints:
  - text: Raise your hips over your head, with long legs hanging low.
    keyframe: piked headstand
  - text: Wait until your hips have travelled beyond your head.
    keyframe: hips pass
  - text: Snap your hips open and drive your heels over.
    keyframe: hips open
  - text: Shove the mat until your arms are straight.
    keyframe: push
  - text: Meet the mat still arched, arms beside your ears.
    keyframe: touchdown
feelCues: ['Topple, then snap', Heels draw a big curve, Throw the mat away]
commonMistakes:
  - symptom: You kick too soon, go straight up and drop back down.
    correction: Keep your toes low until you can feel your hips falling.
    remedialSkillId: mat-headstand-to-bridge
  - symptom: Your head stays on the mat while your legs go over.
    correction: Carry more weight on your palms from the start, and push as you kick.
    remedialSkillId: mat-headstand
  - symptom: You curl up and land on your bottom.
    correction: Stop your legs in the arch and leave your chin lifted.
    remedialSkillId: mat-neckspring
safetyNote: >-
  Only try this with your coach holding your shoulder and lower back. Place your head gently, and
  never twist it while it carries weight.
requiresInstructor: true
quiz:
  - prompt: Which part of your head touches the mat?
    options: ['The back, near your neck', Where your hair begins, One side]
    correctIndex: 1
    reason: There your neck stays long and your hands can push.
  - prompt: What tells you it is time to kick?
    options: [Hips toppling, Head touching down, Toes lifting]
    correctIndex: 0
    reason: Once your hips are past your head, the kick sends you to your feet.
  - prompt: Where are your feet while you wait?
    options: [Above your hips, By your bottom, Hanging low]
    correctIndex: 2
    reason: Starting low gives your heels a longer, faster swing.
  - prompt: When do your arms push?
    options: [After your feet have landed, As your legs swing over, Before your hips rise]
    correctIndex: 1
    reason: Arms and legs working together lift your head clear.
  - prompt: Why might you land on your bottom?
    options: [You pushed hard, Your arms stayed by your ears, You curled up in the air]
    correctIndex: 2
    reason: Curling throws your feet out in front of your hips.
