name: Straddle on to sit
japaneseName: 支持でまたぎ乗り
japaneseReading: しじでまたぎのり
taskGroup: vault-drills
position: 3
stage: elementary-1-2
preparatorySkillIds: [vault-hurdle-step]
explanation: >-
  Get onto the box as if it were a pony. Take a few steps and bounce from both feet. Reach well
  along the top, put both hands down flat and open your legs. Your hands always arrive before your
  bottom. Keep your elbows straight so that your arms hold you up for a moment, then sit down
  without a bump. Each time, see whether you can sit a little further along.
keyPoints:
  - text: Step in and bounce from two feet.
    keyframe: two-foot contact
  - text: Reach along the box and open your legs.
    keyframe: hands on
  - text: Hold yourself up for a moment.
    keyframe: arm support
  - text: Sit down slowly, one leg on each side.
    keyframe: sit
feelCues: ['Feet, hands, seat', Onto the pony, My arms carry me]
safetyNote: >-
  Ask your coach for a box no higher than your hips. Keep your hands in front, so that you do not
  sit on your fingers.
requiresInstructor: true
quiz:
  - prompt: What touches the box first?
    options: [Your bottom, Your knees, Your hands]
    correctIndex: 2
    reason: Your arms must be ready to take your weight.
  - prompt: How do you sit down without a bump?
    options: [Hold yourself on straight arms, Let go of the box early, Bend your elbows quickly]
    correctIndex: 0
    reason: Strong arms let you down gently.
  - prompt: Where do your legs finish?
    options: [Both on the same side, One on each side, Kneeling on top]
    correctIndex: 1
    reason: You sit astride, like a rider.
