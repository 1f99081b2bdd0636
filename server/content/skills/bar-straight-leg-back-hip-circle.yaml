name: Straight-leg back hip circle
japaneseName: 後方伸膝支持回転
japaneseReading: こうほうしんしつしじかいてん
taskGroup: backward-hip-circles
position: 5
stage: elementary-5-6
preparatorySkillIds: [bar-back-hip-circle]
explanation: >-
  Cast your legs up behind you and let them swing back down with your body tight. Just as your
  hips touch the bar, lean your shoulders back on straight arms. Keep pressing the bar against the
  tops of your thighs. With locked knees and only a small bend at the hips, you turn in one piece
  like a propeller. Your shoulders do the work that tucked knees did before. Shift your wrists on
  top and raise your chest to stop.
keyPoints:
  - text: Cast your feet at least as high as the bar.
    keyframe: cast
  - text: Let your hips meet the bar before you lean.
    keyframe: hips to bar
  - text: Lean back on straight arms with your knees locked.
    keyframe: lean back
  - text: Shift your wrists and raise your chest to stop.
    keyframe: turn wrists
feelCues: ['Touch, then lean', Spin like a propeller, Tight to my toes]
commonMistakes:
  - symptom: Your hips fall away from the bar.
    correction: Wait until you feel the bar, then press it towards your thighs as you lean.
    remedialSkillId: bar-back-hip-circle
  - symptom: You fold in half and end up hanging over the bar.
    correction: Squeeze your bottom to keep your hips nearly flat, and turn your wrists sooner.
    remedialSkillId: bar-hip-hang-to-support
safetyNote: Try this once your tucked circle is steady. Your coach stands close to hold your hips against the bar.
requiresInstructor: true
quiz:
  - prompt: When do your shoulders start to go back?
    options: [At the very top of your cast, Before the cast, As your hips touch the bar]
    correctIndex: 2
    reason: Leaning too early swings your hips away from the bar.
  - prompt: How much do your hips bend?
    options: [As far as they can, Just a little, Halfway]
    correctIndex: 1
    reason: A deep fold leaves you draped over the bar.
  - prompt: What do your arms do as you circle?
    options: [Press the bar to your thighs, Pull the bar to your chest, Hang loose and relaxed]
    correctIndex: 0
    reason: That pressure keeps you joined to the bar.
  - prompt: With no tuck, what drives the turn?
    options: [Throwing your head, Your shoulders, Your ankles]
    correctIndex: 1
    reason: A fast lean backwards sends your legs over the top.
  - prompt: How do you stop in front support?
    options: [Lift your chest, Bend both your knees, Let go with one hand]
    correctIndex: 0
    reason: Opening your body slows the spin at the right moment.
