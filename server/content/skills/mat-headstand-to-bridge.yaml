name: Headstand to bridge
japaneseName: 頭倒立からブリッジ
japaneseReading: とうとうりつからぶりっじ
taskGroup: support-and-inversion-drills
position: 13
stage: elementary-5-6
preparatorySkillIds: [mat-neck-kip-to-bridge]
explanation: >-
  This is a headspring with the jump taken out. Begin in a steady headstand. Let your hips drift
  just past your head while your feet wait behind. As soon as you feel the tip, send your legs over
  and press hard with both hands. Your head must be off the mat before your feet arrive, or your
  neck would be squashed in the arch. Finish in a bridge on straight arms. Learning when to push
  here makes the real spring much safer.
keyPoints:
  - text: Hold a still headstand with plenty of weight on your palms.
    keyframe: headstand
  - text: Ease your hips past your head, leaving your feet behind.
    keyframe: hips pass
  - text: Press your head clear as your legs go over.
    keyframe: head lifts
  - text: Arrive on your feet with your arms already straight.
    keyframe: feet land
feelCues: ['Tip, press, land', Head up before feet down, Hands do the lifting]
commonMistakes:
  - symptom: Your feet land while your head is still down.
    correction: Stop and ask your coach to lift you, then start pressing the moment you tip.
    remedialSkillId: mat-neck-kip-to-bridge
safetyNote: >-
  Your coach must lift under your shoulder and back on every try. Do not go on if you cannot push
  your head off the mat.
requiresInstructor: true
quiz:
  - prompt: What passes your head first?
    options: [Your heels, Your hips, Your elbows]
    correctIndex: 1
    reason: Leading with your hips starts the tip while you stay in control.
  - prompt: When does your head leave the mat?
    options: [Once you have landed, It stays down, Before you land]
    correctIndex: 2
    reason: Lifting it early stops your neck from bending under your weight.
  - prompt: How are your arms in the finish?
    options: [Pushed straight, Half bent, Off the mat]
    correctIndex: 0
    reason: Long arms leave a safe gap beneath your head.
