name: Knee-hang swing
japaneseName: こうもり振り
japaneseReading: こうもりふり
taskGroup: hanging-drills
position: 8
stage: elementary-3-4
preparatorySkillIds: [bar-knee-hang]
explanation: >-
  Once you can hang calmly by your knees, you can make the hang swing. Reach your arms out past
  your head and look at the mat, so that your back arches a little. As you swing the other way,
  tuck in your chin and curl towards your knees. Reach, then curl, once for each swing, just as
  you lean to and fro on a playground swing. Your knees do not join in: they stay tightly bent. To
  stop, hang long and wait.
keyPoints:
  - text: Start still, with your heels pulled in tight.
    keyframe: hang
  - text: Reach out and look at the mat.
    keyframe: reach
  - text: Curl and look at your knees as you swing back.
    keyframe: curl
  - text: Stop pumping and let the swing die away.
    keyframe: slow down
feelCues: ['See the mat, see my knees', A bell ringing, Heels stay heavy]
safetyNote: Keep the swings low at first, over a thick mat, with your coach close enough to hold your legs on the bar.
requiresInstructor: true
quiz:
  - prompt: Where do you look when your arms reach out?
    options: [At your knees, At the mat, At a post]
    correctIndex: 1
    reason: Looking down lifts your chest into the swing.
  - prompt: What do your knees do while you swing?
    options: [Stay tightly bent, Open on every reach, Take turns]
    correctIndex: 0
    reason: They are the only thing that holds you on the bar.
  - prompt: How do you stop swinging?
    options: [Straighten both your legs, Grab at the mat, Hang long and wait]
    correctIndex: 2
    reason: With no pumping, each swing is smaller than the last.
