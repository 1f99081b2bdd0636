name: Knee hang to handstand dismount
japaneseName: 両膝掛け倒立下り
japaneseReading: りょうひざかけとうりつおり
taskGroup: backward-leg-circles
position: 2
stage: elementary-3-4
preparatorySkillIds: [bar-knee-hang, bar-knee-hang-swing, bar-skin-the-cat]
explanation: >-
  Here is a calm way to come down from a knee hang. Use a bar that is low enough for your palms to
  reach the mat. Put both hands down flat and look between them. Walk them out a few small steps,
  the way your fingers point, until your arms are straight. Now your hands are ready for your
  weight, as in a handstand. Open your knees, fold at the hips and bring your feet down behind
  your hands to finish in a crouch.
keyPoints:
  - text: Keep your knees hooked and put both palms on the mat.
    keyframe: hands down
  - text: Walk your hands out the way your fingers point.
    keyframe: walk out
  - text: Push the mat away, then unhook your knees.
    keyframe: unhook
  - text: Fold at the hips and land on your feet in a crouch.
    keyframe: feet down
feelCues: ['Hand, hand, then feet', Arms like table legs, Eyes on my thumbs]
commonMistakes:
  - symptom: Your arms fold when your legs leave the bar.
    correction: Straighten your elbows and watch your hands before you open your knees.
    remedialSkillId: mat-wall-walk
  - symptom: You land on your knees with a thump.
    correction: Bend at the hips straight away and aim your toes at the mat.
    remedialSkillId: mat-bunny-hop
safetyNote: Your coach stays at your side, and your knees stay hooked until both palms are flat. Mind the bar when you stand up.
requiresInstructor: true
quiz:
  - prompt: What reaches the mat first?
    options: [Your hands, Your feet, Your elbows]
    correctIndex: 0
    reason: Your palms must be ready before your legs let go.
  - prompt: Which way do you walk your hands?
    options: [Towards one of the posts, Where your fingers point, Where your wrists point]
    correctIndex: 1
    reason: Going that way leaves room for your feet to come down.
  - prompt: When do you unhook your knees?
    options: [As you let go of the bar, When a fingertip touches down, When your arms are straight]
    correctIndex: 2
    reason: Straight arms can hold your head clear of the mat.
  - prompt: Where do you look as your legs come off?
    options: [Up at the bar, Between your hands, In towards your tummy]
    correctIndex: 1
    reason: Watching the mat helps your arms to stay strong.
  - prompt: How do you finish this dismount?
    options: [Lying on your front, Kneeling on both knees, Crouched on your feet]
    correctIndex: 2
    reason: Bent legs soak up the drop and keep you below the bar.
