name: Headspring vault
japaneseName: 頭はね跳び
japaneseReading: あたまはねとび
taskGroup: rotation-vaults
position: 4
stage: elementary-5-6
preparatorySkillIds: [vault-neckspring, vault-pike-forward-roll, mat-headspring, mat-bridge]
explanation: >-
  In a headspring your back never touches the box. Bounce your hips up, then use your arms to set
  your head down lightly, just in front of your hands. Touch with the top, near where your hair
  begins. Your arms carry most of your weight and your neck stays straight. Keep your legs behind
  you while your hips travel past your head. When you feel yourself tipping, swing your legs over
  and straighten your arms together. Stay arched, with your arms by your ears, until your feet
  find the mat. Then bend your knees.
keyPoints:
  - text: Bounce your hips up over your hands.
    keyframe: hips high
  - text: Set your head down lightly, with strong arms.
    keyframe: head support
  - text: Let your hips travel past your head.
    keyframe: hips pass
  - text: Swing your legs over as your arms straighten.
    keyframe: push
  - text: Hold the arch in the air, then bend your knees to land.
    keyframe: flight
feelCues: ['Tip, then spring', 'Heavy hands, light head', Heels chase the mat]
commonMistakes:
  - symptom: Your head bumps the box hard.
    correction: Catch your weight on your hands first, then bend your elbows slowly.
    remedialSkillId: mat-headstand
  - symptom: You spring too early and go up instead of over.
    correction: Leave your feet low until your hips have gone beyond your head.
    remedialSkillId: mat-headspring
  - symptom: You land sitting down.
    correction: Keep your arms back and your hips open instead of looking for your feet.
    remedialSkillId: vault-neckspring
safetyNote: >-
  Never dive onto your head. Learn this on the floor first, and have your coach hold your
  shoulder and back on the box.
requiresInstructor: true
quiz:
  - prompt: What carries most of your weight?
    options: [Your arms, Your head, Your upper back]
    correctIndex: 0
    reason: Your head should only touch lightly.
  - prompt: Where does your head go?
    options: [Well behind your hands, Off the end, Just ahead of your hands]
    correctIndex: 2
    reason: From there your arms can push you up and over.
  - prompt: What tells you it is time to spring?
    options: [Your hands touch the box, You start to tip over, You stop moving]
    correctIndex: 1
    reason: Tipping means that your hips have passed your head.
  - prompt: How is your neck on the box?
    options: [Turned to one side, Loose and floppy, Straight and firm]
    correctIndex: 2
    reason: A bent or twisted neck can get hurt under weight.
  - prompt: What can make you land sitting down?
    options: [Keeping your arms back, Looking for your feet, Holding your hips open]
    correctIndex: 1
    reason: Curling forward folds your hips and drops your bottom.
