name: Skin the cat
japaneseName: 足抜き回り
japaneseReading: あしぬきまわり
taskGroup: rotation-drills
position: 1
stage: elementary-1-2
preparatorySkillIds: [bar-monkey-hang]
explanation: >-
  Hang under the bar with long arms and pull your knees up to your nose. As you tip backwards,
  post your feet through the gap between your hands. The smaller you tuck, the more easily they
  fit. Keep turning slowly and reach down with your toes until you find the mat. To come back,
  keep your grip, give a little jump and lift your bottom high. Tuck your feet through the gap
  again and lower them to where they began.
keyPoints:
  - text: Hang on long arms and pull your knees to your nose.
    keyframe: knees up
  - text: Pass your feet between your hands, under the bar.
    keyframe: feet through
  - text: Reach slowly for the mat with your toes.
    keyframe: toes touch
  - text: Jump your bottom up to go back the same way.
    keyframe: jump back
feelCues: [Through the window, Toes find the floor, Small and slow]
safetyNote: Your coach picks a bar low enough for your feet to reach the mat, and guides your first turns. Never let go upside down, and stop if your shoulders hurt.
requiresInstructor: true
quiz:
  - prompt: Where do your feet pass?
    options: [Over the top of the bar, Round one arm, Between your hands]
    correctIndex: 2
    reason: Your arms and the bar make a window to go through.
  - prompt: Which shape fits through best?
    options: [A straight body, A tuck, A wide straddle]
    correctIndex: 1
    reason: Bent knees keep your feet from hitting the bar.
  - prompt: How do you start the journey back?
    options: [Jump and lift your bottom, Let go with one hand, Lift your head up high]
    correctIndex: 0
    reason: High hips bring your feet back to the gap.
